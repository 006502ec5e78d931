import type { passbook as english } from '../en/passbook';
import type { Translation } from '../translation';
import { passbookDetail } from './passbookDetail';
import { passbookForms } from './passbookForms';

export const passbook: Translation<typeof english> = {
  ...passbookDetail,
  ...passbookForms,
  list: {
    addDaughter: 'बेटी जोड़ें',
    hideAmounts: 'रकम छिपाएँ',
    showAmounts: 'रकम दिखाएँ',
    savedFor_one: '{{count}} बेटी के लिए बचत',
    savedFor_other: '{{count}} बेटियों के लिए बचत',
    deposited: 'कुल जमा',
    interestCredited: 'मिला हुआ ब्याज',
    infantAndOpening: '1 साल से कम · खाता {{date}}\u00A0से',
    ageAndOpening_one: '{{count}} साल · खाता {{date}}\u00A0से',
    ageAndOpening_other: '{{count}} साल · खाता {{date}}\u00A0से',
    thisYear: 'इस साल {{amount}}',
    nothingThisYear: 'इस साल अभी जमा नहीं',
    roomLeft: '{{amount}} की सीमा बाकी',
    limitReached: 'सीमा पूरी',
    dueBy: '{{date}} तक {{amount}} जमा करें',
    empty: {
      title: 'अपनी पहली बेटी की प्रोफ़ाइल जोड़ें',
      message: 'जमा दर्ज करें और हर साल की असली ब्याज दर से उसका बैलेंस बढ़ता देखें।',
      restore: 'बैकअप से वापस लाएँ',
    },
  },
  status: {
    paid: 'न्यूनतम जमा पूरी',
    due: 'न्यूनतम जमा बाकी',
    lastYear: 'जमा का आखिरी साल',
    missed_one: '{{count}} साल छूटा',
    missed_other: '{{count}} साल छूटे',
  },
  phase: {
    depositsEnded: {
      chip: 'जमा अवधि पूरी',
      summary: 'मैच्योरिटी ({{date}}) तक ब्याज मिलता रहेगा',
      title: 'जमा के 15 साल पूरे हुए',
      message: 'आखिरी दिन {{lastDepositDate}} था। मैच्योरिटी ({{date}}) तक बैलेंस पर ब्याज मिलता रहेगा।',
    },
    matured: {
      chip: 'मैच्योर हुआ',
      summary: '{{date}} को मैच्योर हुआ',
      balance: 'अनुमानित मैच्योरिटी रकम',
      title: '{{date}} को मैच्योर हुआ',
      message: 'इस रकम में उस दिन के बाद का ब्याज नहीं है। वह अपने डाकघर या बैंक में खाता बंद करा सकती है।',
    },
    closed: {
      chip: 'बंद',
      summary: '{{date}} को बंद हुआ · कुल बचत में शामिल नहीं',
      balance: 'बंद होने पर अनुमानित बैलेंस',
      title: '{{date}} को बंद हुआ',
      message:
        'उसकी एंट्री आपके रिकॉर्ड के लिए यहीं रहेंगी। इस खाते के रिमाइंडर नहीं आते और यह कुल बचत में शामिल नहीं है।',
    },
  },
  figures: {
    opening: 'शुरुआती बैलेंस',
    deposit: 'जमा',
    withdrawal: 'निकासी',
    interest: 'ब्याज',
    adjustment: 'आगे लाया गया',
    closing: 'अंतिम बैलेंस',
    balanceToday: 'आज का बैलेंस',
    accrued: 'बना ब्याज, अभी जुड़ा नहीं',
  },
  confirmation: {
    title: 'बैलेंस नहीं बदलेगा',
    message_one: 'आपने {{fys}} का बैलेंस कागज़ी पासबुक से पक्का किया है, और आगे के साल उसी रकम से चलते हैं।',
    message_other: 'आपने {{fys}} के बैलेंस कागज़ी पासबुक से पक्के किए हैं, और आगे के साल उन्हीं रकमों से चलते हैं।',
    remove_one: 'पक्का किया बैलेंस हटाएँ',
    remove_other: 'पक्के किए बैलेंस हटाएँ',
    removed_one: 'पक्का किया बैलेंस हटा दिया',
    removed_other: 'पक्के किए {{count}} बैलेंस हटा दिए',
  },
};
