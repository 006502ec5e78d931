function toWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Written in lower case inside a name. */
export const MINOR_WORDS = toWordSet('AND AT FOR OF');

/** Shortened words without a vowel, which would otherwise be taken for acronyms. */
export const CONTRACTIONS = toWordSet(`
  BK BLDG BZR CHK DR FT JN JNC KH LTD MKT MT NGR NR PH PT PVT QRS QTRS RD SH SMT SQ ST STN
`);

/** Acronyms that contain a vowel, and so would otherwise be taken for words. */
export const ACRONYMS = toWordSet(`
  ADB AF AFS AIIMS APMC BHEL ECIL GIDC IAF IIM IIT ITI LIC MIDC MSME NRI ONGC SME SSI
`);
