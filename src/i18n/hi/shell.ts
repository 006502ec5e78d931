import type { shell as english } from '../en/shell';
import type { Translation } from '../translation';

export const shell: Translation<typeof english> = {
  tabs: { calculator: 'कैलकुलेटर', passbook: 'पासबुक', planner: 'प्लानर', more: 'अन्य' },
  disclaimer: {
    tagline: 'अपनी बेटी की सुकन्या समृद्धि बचत की योजना बनाएँ और हिसाब रखें।',
    independent: { title: 'स्वतंत्र ऐप', message: 'किसी सरकारी संस्था या बैंक से जुड़ा नहीं है।' },
    estimates: {
      title: 'सिर्फ़ अनुमान',
      message: 'यह कोई लेन-देन नहीं करता। आपकी पासबुक में लिखा ही मान्य है।',
    },
    private: {
      title: 'सब आपके फ़ोन में',
      message: 'कोई लॉगिन नहीं। नाम, रकम और नोट कभी अपलोड नहीं होते।',
    },
    language: 'भाषा',
    accept: 'समझ लिया',
  },
  notFound: {
    title: 'यह पेज मौजूद नहीं है',
    message: 'लिंक पुराना या गलत हो सकता है। आपके रिकॉर्ड सुरक्षित हैं।',
    action: 'होम पर जाएँ',
  },
  crash: { title: 'कुछ गड़बड़ हो गई', message: 'यह स्क्रीन नहीं खुल सकी। आपके सेव किए रिकॉर्ड सुरक्षित हैं।' },
};
