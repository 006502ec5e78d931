import type { revival as english } from '../en/revival';
import type { Translation } from '../translation';

export const revival: Translation<typeof english> = {
  title: 'खाता फिर चालू कराएँ',
  stillEarns: 'डिफ़ॉल्ट खाते पर भी पूरी दर से ब्याज मिलता रहता है।',
  unrecordedYears:
    '“दर्ज नहीं” वाले साल यहाँ नहीं गिने गए हैं। उनमें से कोई साल छूटा हो तो “साल-दर-साल” में उसे छूटा हुआ बताएँ।',
  clears: '{{fys}} का बकाया चुकता होगा',
  quote: {
    today: 'काउंटर पर ले जाएँ',
    fromDate: '{{date}} से काउंटर पर ले जाएँ',
    balanceIncrease: '{{name}} के बैलेंस में इसमें से {{amount}} जुड़ेंगे',
    lastDate: 'आखिरी तारीख: {{date}}',
    mayRise: 'आगे कोई साल छूटा तो यह रकम बढ़ जाएगी।',
    arrears: 'बकाया',
    arrearsDetail_one: '{{count}} छूटे साल की न्यूनतम जमा',
    arrearsDetail_other: '{{count}} छूटे सालों की न्यूनतम जमा',
    penalty: 'जुर्माना',
    penaltyDetail: 'हर साल का {{amount}}, बैलेंस में नहीं जुड़ता',
    minimum: '{{fy}} की न्यूनतम जमा',
    minimumDetail: 'बाकी है, इसलिए साथ में ली जाती है',
    total: 'कुल',
  },
  missedYears: {
    title_one: '{{count}} छूटा साल',
    title_other: '{{count}} छूटे साल',
    paid: 'न्यूनतम {{minimum}} में से {{amount}} जमा',
  },
  noRoom: {
    title: 'बकाया इस साल की सीमा में नहीं आता',
    nextApril: '{{fy}} की सीमा में {{room}} बचे हैं और {{amount}} चाहिए। यह {{date}} से जमा हो सकता है।',
    tooLate:
      '{{fy}} की सीमा में {{room}} बचे हैं और {{amount}} चाहिए। खाता फिर चालू कराने की आखिरी तारीख, {{date}}, अगली 1 अप्रैल से पहले है।',
  },
  notDefaulted: {
    title: 'कोई बकाया नहीं है',
    message: '{{name}} के खाते में कोई साल नहीं छूटा है।',
  },
  revived: {
    title: 'खाता फिर चालू हो गया',
    message: 'बकाया जमा हो गया है। {{name}} के खाते में अब कोई छूटा साल नहीं है।',
  },
  expired: {
    title: 'खाते पर ब्याज अब भी मिल रहा है',
    message:
      '{{name}} का खाता फिर चालू कराने की आखिरी तारीख {{lastDate}} थी। बैलेंस पर {{endDate}} तक पूरी दर से ब्याज मिलेगा।',
  },
  ended: {
    title: 'यह खाता खत्म हो चुका है',
    message:
      '{{name}} का खाता {{endDate}} को खत्म हो गया, इसलिए फिर चालू नहीं हो सकता। छूटे सालों में भी पूरी दर से ब्याज मिला।',
  },
  action: {
    record: 'भुगतान दर्ज करें',
    recordEarlier: 'पहले का भुगतान दर्ज करें',
    recordEarlierHint: 'अगर खाता पहले ही चालू करा चुके हैं',
    mark: 'किसी जमा को बकाया मानें',
    markHint: 'अगर भुगतान यहाँ पहले से दर्ज है',
    guide: 'फिर चालू कराने के नियम',
    guideHint: 'योजना क्या कहती है',
  },
  payment: {
    subtitle: 'काउंटर पर भुगतान करने के बाद सेव करें।',
    date: 'भुगतान की तारीख',
  },
  markSheet: {
    title: 'बकाया किस जमा से चुकाया था?',
    subtitle: 'इससे बैलेंस नहीं बदलेगा।',
    leavesUnpaid: 'तब {{fy}} की अपनी न्यूनतम जमा कम पड़ेगी',
    showMore: 'बाद की जमा दिखाएँ',
  },
  paidArrears: {
    title: 'चुकाया गया बकाया',
    detail: '{{fys}} के लिए',
    unmark: 'निशान हटाएँ',
    unmarkDeposit: '{{date}} की जमा से बकाया का निशान हटाएँ',
  },
  toast: {
    recorded: 'भुगतान सेव हुआ। {{amount}} जमा में जुड़े।',
    marked: 'जमा को बकाया मान लिया।',
    unmarked: 'वह जमा अब बकाया में नहीं गिनी जाएगी।',
  },
};
