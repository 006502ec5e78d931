import type { passbookDetail as english } from '../en/passbookDetail';
import type { Translation } from '../translation';

export const passbookDetail: Translation<typeof english> = {
  detail: {
    balance: 'अनुमानित बैलेंस',
    labelWithSuffix: '{{label}} · खाता\u00A0••{{suffix}}',
    accrued: '<interest>+ {{amount}}</interest> ब्याज {{month}} से बना, 31\u00A0मार्च को जुड़ेगा',
    accruedUntilMaturity:
      '<interest>+ {{amount}}</interest> ब्याज {{month}} से बना, मैच्योरिटी पर जुड़ेगा',
    noAccruedInterest: 'ब्याज हर 31\u00A0मार्च को जुड़ता है',
    missedMessage: 'खाता डिफ़ॉल्ट में है, पर ब्याज मिल रहा है।',
    revive: 'चालू कराएँ',
    addDeposit: 'जमा जोड़ें',
    views: {
      label: 'दिखाएँ',
      entries: 'एंट्री',
      years: 'साल-दर-साल',
      plans: 'प्लान',
    },
  },
  menu: {
    copy: 'कागज़ी पासबुक उतारें',
    match: 'कागज़ी पासबुक से मिलान करें',
    earlierDeposit: 'पहले की जमा जोड़ें',
    withdrawal: 'निकासी दर्ज करें',
    statement: 'स्टेटमेंट भेजें',
    planner: 'प्लानर में खोलें',
    reminders: 'रिमाइंडर',
  },
  thisYear: {
    title: 'इस साल · {{fy}}',
    ofMaximum: '(सीमा {{maximum}})',
    paid: 'न्यूनतम {{amount}} जमा हुए',
    due: 'न्यूनतम {{amount}} बाकी',
    advice: {
      limitReached: 'इस साल की पूरी सीमा जमा हो चुकी है।',
      due_one: '{{count}} दिन बाकी। {{date}} तक {{amount}} जमा करें, नहीं तो यह साल छूटा माना जाएगा।',
      due_other: '{{count}} दिन बाकी। {{date}} तक {{amount}} जमा करें, नहीं तो यह साल छूटा माना जाएगा।',
      dueAfterArrears: 'बकाया इस साल की न्यूनतम जमा में नहीं गिना जाता। {{date}} तक {{amount}} जमा करें।',
      dueToday: 'आज ही {{amount}} जमा करें, नहीं तो यह साल छूटा माना जाएगा।',
      lastDay: 'इस साल जमा करने का आज आखिरी दिन है।',
      lastDays_one: '{{count}} दिन बाकी। इस साल जमा का आखिरी दिन {{date}} है।',
      lastDays_other: '{{count}} दिन बाकी। इस साल जमा का आखिरी दिन {{date}} है।',
      cutoff_one: '{{count}} दिन बाकी। {{date}} तक की जमा पर {{month}} का ब्याज मिलेगा।',
      cutoff_other: '{{count}} दिन बाकी। {{date}} तक की जमा पर {{month}} का ब्याज मिलेगा।',
    },
  },
  entries: {
    withdrawal: 'निकासी',
    arrears: '{{fys}} का बकाया',
    deleteTitle: 'यह एंट्री हटाएँ?',
    deleteMessage: '{{date}} को {{amount}}',
    deleted: {
      deposit: 'जमा हटा दी',
      withdrawal: 'निकासी हटा दी',
    },
    empty: {
      title: 'अभी कोई एंट्री नहीं',
      message: 'कागज़ी पासबुक पहले से है? उसका बैलेंस या हर एंट्री कुछ ही मिनट में उतार लें।',
    },
  },
  year: {
    title: 'वित्त वर्ष {{fy}}',
    current: 'इस साल',
    defaulted: 'डिफ़ॉल्ट – फिर चालू कराने के नियम देखें',
    notRecorded: 'दर्ज नहीं',
    revived: 'फिर चालू',
    confirmed: 'मिलान पक्का',
    noFigures: '{{fy}} की जमा यहाँ दर्ज नहीं है। आगे लाए गए बैलेंस में वह जमा और उसका ब्याज पहले से शामिल है।',
    markMissed: 'यह साल छूट गया था',
    markMissedHint: 'कागज़ी पासबुक में इस साल कोई जमा न हो, तो इसे ऑन करें।',
    match: 'इस साल का मिलान करें',
    matchHint: 'कागज़ी पासबुक के बैलेंस से',
    recordedOnly:
      'नीचे का ब्याज सिर्फ़ यहाँ दर्ज रकम पर है। कागज़ी पासबुक से जो फ़र्क है, वह “आगे लाया गया” में है।',
    monthsTitle: 'हर महीने का ब्याज',
    columns: {
      month: 'महीना',
      lowestBalance: 'सबसे कम बैलेंस',
      rate: 'दर',
      interest: 'ब्याज',
    },
    monthSentence: 'सबसे कम बैलेंस {{balance}}, दर\u00A0{{rate}}, ब्याज\u00A0{{interest}}',
    monthState: {
      beforeOpening: 'खाता खुलने से पहले',
      pending: 'महीना पूरा होने पर गिना जाएगा',
      afterEnd: 'खाता पूरा या बंद हो चुका था',
    },
    assumedRate: '{{rate}} अनुमानित',
    assumedRateCell: '{{rate}}\nअनुमानित',
    assumedMessage_one:
      '{{count}} महीने में पिछली दर ही लगी है। उस तिमाही की दर घोषित होने पर उसे पक्का करें।',
    assumedMessage_other:
      '{{count}} महीनों में पिछली दर ही लगी है। हर तिमाही की दर घोषित होने पर उसे पक्का करें।',
    openRates: 'ब्याज दरें',
    rounding:
      'बिना राउंड किए इन महीनों का जोड़ {{exact}} है। इसे एक ही बार, नज़दीकी रुपये तक राउंड किया जाता है: {{rounded}}।',
    rule: 'हर महीने {{day}} तारीख की शाम से महीने के अंत तक के सबसे कम बैलेंस पर सालाना ब्याज दर का बारहवाँ हिस्सा मिलता है।',
    ruleWithChange:
      'हर महीने {{day}} तारीख (जनवरी से {{laterDay}} तारीख) की शाम से महीने के अंत तक के सबसे कम बैलेंस पर सालाना ब्याज दर का बारहवाँ हिस्सा मिलता है।',
    missing: {
      title: 'इस खाते में यह साल नहीं है',
      message: 'बेटी की पासबुक में “साल-दर-साल” से कोई साल चुनें।',
      action: 'बेटी की पासबुक खोलें',
    },
  },
};
