import type { calculator as english } from '../en/calculator';
import type { Translation } from '../translation';

export const calculator: Translation<typeof english> = {
  result: {
    maturity: 'मैच्योरिटी रकम',
    balance: 'साल {{year}} का बैलेंस',
    monthAndAge: '{{month}}, उम्र\u00a0करीब\u00a0{{age}}\u00a0साल',
    monthAndShortAge: '{{month}}, उम्र\u00a0{{age}}',
    invested: 'कुल जमा',
    interest: 'कुल ब्याज',
    investedByThen: 'तब तक जमा',
    interestByThen: 'तब तक ब्याज',
    invalid: 'नीचे बताई गई गलती ठीक करें।',
  },
  chart: {
    label: 'साल दर साल जमा और ब्याज का चार्ट',
    value: 'साल {{year}}: बैलेंस {{balance}}, जमा {{invested}}, ब्याज {{interest}}',
    firstYear: 'साल 1',
    depositsEnd: 'आखिरी जमा',
    showMaturity: 'मैच्योरिटी देखें',
  },
  deposit: {
    label: 'जमा की रकम',
    slider: 'जमा घटाएँ या बढ़ाएँ',
    caption: { monthly: 'हर महीने 5 तारीख तक जमा', yearly: 'हर साल 5\u00a0अप्रैल तक जमा' },
    range: '{{minimum}} से {{maximum}} तक, ₹50\u00a0के\u00a0गुणक\u00a0में',
  },
  startYear: {
    label: 'शुरू का साल',
    explanation: 'वित्त वर्ष, 1\u00a0अप्रैल से 31\u00a0मार्च तक',
    upcoming: 'इस साल और आगे',
    past: 'पिछले साल',
  },
  rate: {
    label: 'ब्याज दर',
    hint: 'पूरे 21 साल यही दर मानी गई है।',
    outOfRange: 'दर 0 से ज़्यादा और {{maximum}} तक लिखें।',
    tooPrecise: 'दर में दशमलव के बाद दो अंक तक लिखें।',
  },
  age: {
    label: 'बेटी की उम्र',
    placeholder: 'चाहें तो',
    invalid: 'उम्र 0 से {{maximum}} तक, पूरे सालों में लिखें।',
    tooOld: 'नया खाता 10 साल की उम्र से पहले ही खुलता है।',
    notBorn: 'शुरुआत के उस साल में बेटी का जन्म नहीं हुआ था।',
  },
  goal: {
    title: 'लक्ष्य तय करें',
    options: '{{rate}}% ब्याज पर इतना जमा करें',
    target: 'मैच्योरिटी पर कितनी रकम चाहिए',
    lakh: '₹{{lakhCount}} लाख',
    use: 'चुनें',
    noTarget: 'ऊपर अपना लक्ष्य लिखें',
    fallsShort: 'यही सीमा है। सिर्फ़ {{amount}} बनेंगे',
    unreachable: 'इस योजना से {{amount}} तक ही मिल सकते हैं।',
  },
  inflation: {
    title: 'आज के रुपयों में',
    label: 'महंगाई दर',
    hint: 'अगर दाम हर साल इतने बढ़ें, तो मैच्योरिटी रकम की आज की कीमत।',
    invalid: 'महंगाई दर 0 से {{maximum}} तक लिखें।',
  },
  open: 'कैलकुलेटर पर जाएँ',
  viewLedger: 'लेजर देखें',
  assumptions: {
    monthly:
      'यह अनुमान 1 अप्रैल को खुले खाते का है, जिसमें 15 साल तक हर महीने 5 तारीख तक जमा हो। मैच्योरिटी 21 साल बाद होती है। असली दर सरकार हर तिमाही तय करती है।',
    yearly:
      'यह अनुमान 1 अप्रैल को खुले खाते का है, जिसमें 15 साल तक हर साल 5 अप्रैल तक जमा हो। मैच्योरिटी 21 साल बाद होती है। असली दर सरकार हर तिमाही तय करती है।',
  },
};
