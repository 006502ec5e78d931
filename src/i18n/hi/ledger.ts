import type { ledger as english } from '../en/ledger';
import type { Translation } from '../translation';

export const ledger: Translation<typeof english> = {
  title: 'लेजर',
  summary: {
    monthly: 'हर महीने {{amount}}, {{rate}}% ब्याज पर · 21\u00a0साल',
    yearly: 'हर साल {{amount}}, {{rate}}% ब्याज पर · 21\u00a0साल',
  },
  invested: 'कुल जमा',
  interest: 'ब्याज',
  maturity: 'मैच्योरिटी',
  columns: {
    year: 'साल',
    fy: 'वित्त वर्ष',
    opening: 'शुरू में',
    deposit: 'जमा',
    interest: 'ब्याज',
    closing: 'अंत में',
  },
  rowLabel:
    'साल {{year}}, {{fy}}: शुरू में {{opening}}, जमा {{deposit}}, ब्याज {{interest}}, अंत में {{closing}}।',
  depositsEnd: 'जमा पूरी हुई। बैलेंस पर ब्याज मिलता रहेगा।',
  scrollHint: 'सभी कॉलम देखने के लिए बगल में खिसकाएँ।',
  assumption: {
    monthly:
      'माना गया है कि खाता 1 अप्रैल को खुला, हर जमा 5 तारीख तक हुई और ब्याज दर नहीं बदली। असली दर सरकार हर तिमाही तय करती है।',
    yearly:
      'माना गया है कि खाता 1 अप्रैल को खुला, हर जमा 5 अप्रैल तक हुई और ब्याज दर नहीं बदली। असली दर सरकार हर तिमाही तय करती है।',
  },
  export: {
    action: 'एक्सपोर्ट',
    title: 'लेजर एक्सपोर्ट करें',
    subtitle: 'आपका प्लान और पूरे 21\u00a0साल का हिसाब',
  },
  invalidPlan: {
    title: 'यह लेजर नहीं खुल सकता',
    message: 'लिंक में रकम, दर या साल अधूरा या गलत है। अपना प्लान कैलकुलेटर में भरें।',
  },
  document: {
    title: 'सुकन्या समृद्धि का 21 साल का लेजर',
    fileName: 'लेजर',
  },
};
