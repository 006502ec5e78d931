import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'सेटिंग',
  ratesHeading: 'ब्याज',
  appearanceHeading: 'रंग और भाषा',
  dataHeading: 'आपका डेटा',
  rateLabel: 'सालाना ब्याज दर',
  defaultRate: {
    title: 'शुरुआती ब्याज दर',
    subtitle: 'कैलकुलेटर के लिए',
    explanation: 'कैलकुलेटर इसी दर से शुरू होता है। पासबुक का बैलेंस हर तिमाही की अपनी दर से बनता है।',
    hint: 'इस तिमाही की दर {{rate}}% है।',
    saved: 'शुरुआती ब्याज दर अब {{rate}}% है',
  },
  theme: {
    title: 'थीम',
    system: 'फ़ोन जैसी',
    light: 'लाइट',
    dark: 'डार्क',
  },
  language: {
    title: 'भाषा',
    system: 'फ़ोन जैसी',
  },
  rates: {
    title: 'अब तक की ब्याज दरें',
    confirmedThrough: '{{date}} तक दरें पक्की',
    thisQuarter: 'यह तिमाही · {{quarter}}',
    period: '{{firstMonth}}\u00a0{{firstYear}} से {{lastMonth}}\u00a0{{lastYear}}',
    periodInYear: '{{firstMonth}} से {{lastMonth}}\u00a0{{lastYear}}',
    chart: {
      range: '{{lowest}}% से {{highest}}%',
      description: '{{firstYear}} से अब तक {{lowest}}% और {{highest}}% के बीच',
    },
    assumed: {
      title: 'अब भी {{rate}}% है?',
      message: 'यह दर अनुमानित है। बदली हो तो नई दर जोड़ें।',
      confirm: 'पक्का करें',
    },
    assumedHeading: 'पिछली तिमाहियाँ, जिनकी दर अनुमानित है',
    ownHeading: 'आपकी जोड़ी दरें',
    officialHeading: 'सरकारी दरें',
    officialRate: 'सरकारी दर {{rate}}% की जगह लागू',
    source:
      'सरकारी दरें राष्ट्रीय बचत संस्थान से ली गई हैं। ऐप के अपडेट से नई दरें आती हैं, आपकी जोड़ी दरें नहीं बदलतीं।',
    add: 'दर जोड़ें',
    edit: 'दर बदलें',
    saved: '{{quarter}} के लिए {{rate}}% सेव हुई',
    deleted: '{{quarter}} की आपकी दर हटा दी गई',
    form: {
      subtitle: 'यह हर बेटी के बैलेंस पर लागू होगी।',
      quarter: 'तिमाही',
      duplicateQuarter: 'इस तिमाही की आपकी दर पहले से है। उसे बदलें, या दूसरी तिमाही चुनें।',
      override: 'इस तिमाही में सरकारी {{rate}}% की जगह आपकी दर लगेगी।',
    },
  },
  erase: {
    title: 'सारा डेटा मिटाएँ',
    subtitle: 'इस फ़ोन से सब कुछ हट जाएगा',
    noBackupWarning: 'आपके नए रिकॉर्ड का बैकअप नहीं है।',
    backUpFirst: 'पहले बैकअप लें',
  },
};
