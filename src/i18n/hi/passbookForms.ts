import type { passbookForms as english } from '../en/passbookForms';
import type { Translation } from '../translation';

export const passbookForms: Translation<typeof english> = {
  profileForm: {
    editTitle: 'प्रोफ़ाइल एडिट करें',
    name: 'नाम',
    dob: 'जन्म की तारीख',
    accountOpenDate: 'खाता खुलने की तारीख',
    accountOpenDateHint: 'कागज़ी पासबुक में छपी तारीख चुनें।',
    accountSuffix: 'आखिरी 4 अंक (ज़रूरी नहीं)',
    accountSuffixHint: 'खाता नंबर के सिर्फ़ आखिरी 4 अंक लिखें।',
    branchName: 'शाखा का नाम (ज़रूरी नहीं)',
    tenthPassed: '10वीं पास',
    tenthPassedHint: 'इससे 18 साल से पहले 50% निकासी हो सकती है',
    isClosed: 'खाता समय से पहले बंद हुआ',
    isClosedHint: 'इससे ब्याज और रिमाइंडर रुक जाते हैं',
    accountCloseDate: 'बंद होने की तारीख',
    privacy: 'बेटी की जानकारी इसी फ़ोन पर रहती है।',
    saved: 'प्रोफ़ाइल सेव हो गई',
    warnings: {
      notAfterBirth:
        'खाता खुलने की तारीख जन्म के बाद की होनी चाहिए। दोनों तारीखें जाँच लें; आप फिर भी सेव कर सकते हैं।',
      aboveAgeLimit:
        'खाता खुलते समय बेटी 10 साल से छोटी होनी चाहिए। दोनों तारीखें जाँच लें; आप फिर भी सेव कर सकते हैं।',
    },
    errors: {
      name: 'बेटी का नाम लिखें।',
      tooLong: 'ज़्यादा से ज़्यादा {{maximum}} अक्षर लिखें।',
      dob: 'जन्म की तारीख चुनें।',
      accountSuffix: 'खाता नंबर के सिर्फ़ आखिरी 4 अंक लिखें, या इसे खाली छोड़ दें।',
      accountCloseDate: 'खाता बंद होने का दिन चुनें।',
      closedBeforeOpening: 'खाता खुलने के बाद का दिन चुनें।',
      closedAfterMaturity: 'तब तक खाता मैच्योर हो चुका था। पहले का दिन चुनें, या ऊपर का स्विच ऑफ़ करें।',
      entryBeforeOpening: '{{date}} की एंट्री इस तारीख से पहले की है। पहले की तारीख चुनें, या वह एंट्री बदलें।',
      entryAfterPeriod:
        'तब खुले खाते में {{date}} की एंट्री अवधि के बाद पड़ेगी। बाद की तारीख चुनें, या वह एंट्री बदलें।',
      entryAfterClosing:
        '{{date}} की एंट्री खाता बंद होने से पहले की होनी चाहिए। बाद की तारीख चुनें, या वह एंट्री बदलें।',
      balanceOutsidePeriod:
        '{{fy}} का पक्का किया बैलेंस खाते की अवधि से बाहर हो जाएगा। दूसरी तारीख चुनें, या पहले वह बैलेंस हटाएँ।',
    },
    delete: {
      action: 'प्रोफ़ाइल हटाएँ',
      title: '{{name}} की प्रोफ़ाइल हटाएँ?',
      message: 'उसकी जमा, निकासी, प्लान और रिमाइंडर भी इस फ़ोन से हट जाएँगे। इसे वापस नहीं लिया जा सकता।',
      done: '{{name}} की प्रोफ़ाइल हटा दी',
    },
  },
  depositForm: {
    addTitle: 'जमा जोड़ें · {{name}}',
    editTitle: 'जमा बदलें',
    amount: 'रकम',
    date: 'खाते में आने की तारीख',
    room: {
      thisYear: 'इस साल की सीमा में {{amount}} बाकी',
      otherYear: '{{fy}} की सीमा में {{amount}} बाकी',
    },
    leaves: {
      thisYear: 'इसके बाद इस साल की सीमा में {{amount}} बचेंगे',
      otherYear: 'इसके बाद {{fy}} की सीमा में {{amount}} बचेंगे',
    },
    sameAsLast: 'पिछली जितनी',
    fillLimit: 'सीमा पूरी करें',
    earning: {
      byCutoff: '{{day}} तारीख तक की जमा है, इसलिए ब्याज {{month}} से ही मिलेगा।',
      afterCutoff: '{{day}} तारीख के बाद की जमा है, इसलिए ब्याज {{month}} से मिलेगा।',
    },
    saveAndAdd: 'सेव करके नई जोड़ें',
    saved: '{{amount}} की जमा ({{date}}) सेव हो गई',
    delete: 'जमा हटाएँ',
    arrears: {
      kept: 'यह जमा {{fys}} के बकाया के लिए है।',
      review: 'बकाया देखें',
      lost: 'इस बदलाव के बाद इस जमा से {{fys}} का बकाया पूरा नहीं होगा, और वह साल फिर डिफ़ॉल्ट दिखेगा।',
    },
    ended: {
      depositsEnded: 'जमा के 15 साल पूरे हुए',
      matured: 'यह खाता मैच्योर हो चुका है',
      closed: 'यह खाता बंद है',
      message: '{{date}} तक की गई जमा आप अब भी दर्ज कर सकते हैं।',
    },
    errors: {
      aboveCap:
        'इससे {{fy}} की कुल जमा {{maximum}} की सीमा पार कर जाएगी। अभी {{room}} तक जमा हो सकते हैं।',
      capReached: '{{fy}} की {{maximum}} की सीमा पूरी हो चुकी है। उस साल में और जमा नहीं हो सकती।',
      belowMinimum: 'कम से कम {{minimum}} लिखें। इससे छोटी एंट्री कागज़ी पासबुक से उतारें।',
      overdrawn: '{{fy}} में बैलेंस शून्य से कम हो जाएगा। पहले उस साल की निकासी बदलें।',
      beforeOpening: 'खाता {{openDate}} को खुला था। वह दिन या उसके बाद का दिन चुनें।',
      inFuture: 'आज का या उससे पहले का दिन चुनें।',
      afterDepositPeriod: 'जमा की अवधि {{lastDate}} को पूरी हो गई। वह दिन या उससे पहले का दिन चुनें।',
    },
    missing: 'यह जमा अब यहाँ नहीं है',
  },
};
