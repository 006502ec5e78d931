import type { guide as english } from '../en/guide';
import type { Translation } from '../translation';
import { guideSections } from './guideSections';

export const guide: Translation<typeof english> = {
  title: 'नियम और फ़ॉर्म',
  search: 'नियम और फ़ॉर्म खोजें',
  searchExample: 'जुड़वाँ, 80C…',
  clearSearch: 'खोज मिटाएँ',
  noResults: { title: 'कुछ नहीं मिला', message: 'एक शब्द लिखें, जैसे टैक्स या जुड़वाँ।' },
  groups: { saving: 'खाता और जमा', payout: 'पैसे निकालना', reference: 'टैक्स, दरें और स्रोत' },
  formsHeading: 'फ़ॉर्म',
  pagesHeading: 'सरकारी पेज',
  shortAnswer: 'सीधी बात',
  source: 'स्रोत: {{source}}',
  formsNote: 'फ़ॉर्म पर टैप करने से सरकारी पेज खुलता है। काउंटर पर फ़ॉर्म उसके नंबर से माँगें।',
  formNumbers: '{{schemeNumber}} · डाकघर में {{postOfficeNumber}}',
  postOfficeFormNumber: 'डाकघर में {{postOfficeNumber}}',
  verifiedOn: 'लिंक की जाँच: {{date}}',
  offline: 'सरकारी पेज खोलने के लिए इंटरनेट से जुड़ें',
  actions: { branches: 'शाखा खोजें', rates: 'दर जोड़ें या पक्की करें', taxStatement: 'टैक्स स्टेटमेंट बनाएँ' },
  forms: {
    opening: {
      title: 'खाता खोलना',
      purpose: 'बेटी का खाता खोलने के लिए।',
      keywords: 'form opening application',
    },
    prematureClosure: {
      title: 'समय से पहले बंद करना',
      purpose: 'मृत्यु या गंभीर हालात में खाता बंद करने के लिए।',
      keywords: 'form premature closure',
    },
    withdrawal: {
      title: 'लोन/निकासी',
      purpose: 'बेटी की पढ़ाई का खर्च निकालने के लिए।',
      keywords: 'form loan withdrawal nikasi',
    },
    closure: {
      title: 'खाता बंद करना',
      purpose: 'खाता बंद करके पूरी रकम लेने के लिए।',
      keywords: 'form closure maturity marriage मैच्योरिटी शादी',
    },
    nomination: {
      title: 'नॉमिनी बदलना',
      purpose: 'खाते का नॉमिनी बदलने के लिए।',
      keywords: 'form nomination nominee नामांकन',
    },
  },
  pages: {
    indiaPost: 'इंडिया पोस्ट की बचत योजनाएँ',
    gazette: 'योजना की गज़ट कॉपी',
    summary: 'राष्ट्रीय बचत संस्थान: सारांश',
    rules: 'राष्ट्रीय बचत संस्थान: नियम',
    rates: 'राष्ट्रीय बचत संस्थान: दरें',
    rateNotices: 'वित्त मंत्रालय की दर सूचनाएँ',
  },
  sections: guideSections,
};
