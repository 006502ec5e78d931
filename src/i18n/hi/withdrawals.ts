import type { withdrawals as english } from '../en/withdrawals';
import type { Translation } from '../translation';

export const withdrawals: Translation<typeof english> = {
  addTitle: 'निकासी: {{name}}',
  editTitle: 'निकासी बदलें',
  amount: 'रकम',
  date: 'निकासी की तारीख',
  limitHint: '{{fy}} में वह {{limit}} तक निकाल सकती है',
  useLimit: 'पूरी सीमा',
  footnote: 'यहाँ सिर्फ़ डाकघर या बैंक में हुई निकासी दर्ज होती है। कोई लेन-देन नहीं होता।',
  saved: '{{date}} की {{amount}} की निकासी सेव हो गई',
  delete: 'निकासी हटाएँ',
  dateProblem: {
    beforeOpening: 'खाता {{openDate}} को खुला था। वह दिन या उसके बाद की तारीख चुनें।',
    afterEnd: 'खाता {{endDate}} को खत्म हो गया था। उससे पहले की तारीख चुनें।',
    inFuture: 'आज की या उससे पहले की तारीख चुनें।',
  },
  aboveBalance: 'उस तारीख को बैलेंस {{balance}} है। इतनी या इससे कम रकम लिखें।',
  laterOverdraft: 'इसके बाद {{fy}} की निकासी के लिए पैसा कम पड़ेगा। कम रकम लिखें।',
  warningTitle: 'नियमों से बाहर है, फिर भी सेव कर सकते हैं',
  warning: {
    notEligible: 'इस तारीख को वह 18 साल से छोटी है, और प्रोफ़ाइल में 10वीं पास दर्ज नहीं है।',
    aboveLimit: 'यह {{fy}} की {{limit}} की सीमा से ज़्यादा है।',
    noPreviousBalance: 'पिछले साल कोई बैलेंस नहीं था, इसलिए {{fy}} में निकासी नहीं हो सकती।',
    instalmentTaken: '{{fy}} में एक और निकासी दर्ज है। साल में एक ही किस्त मिलती है।',
    instalmentPeriodEnded: 'किस्तों के पाँच साल {{fy}} से पहले पूरे हो गए थे।',
    limitUsed: 'जितनी निकासी हो सकती थी, पहले ही हो चुकी है।',
    accountEnded: 'इस तारीख तक खाता खत्म हो चुका था।',
    affectsLaterWithdrawal: 'इसके साथ बाद की एक निकासी अपनी सीमा से ज़्यादा हो जाती है।',
  },
  missing: 'यह निकासी अब यहाँ नहीं है',
};
