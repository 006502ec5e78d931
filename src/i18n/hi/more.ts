import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  toolsHeading: 'सुविधाएँ',
  appHeading: 'यह ऐप',
  reminders: 'रिमाइंडर',
  branches: {
    title: 'शाखा खोजें',
    subtitle: 'पिन कोड से डाकघर और बैंक',
  },
  guide: {
    title: 'नियम और फ़ॉर्म',
    subtitle: 'जमा, निकासी, खाता फिर चालू कराना, टैक्स',
  },
  taxStatement: {
    title: 'टैक्स स्टेटमेंट',
    subtitle: 'टैक्स रिटर्न के लिए साल भर की जमा',
  },
  settings: {
    title: 'सेटिंग',
    subtitle: 'ब्याज दर, थीम, भाषा, बैकअप',
  },
  about: {
    title: 'ऐप के बारे में',
    subtitle: 'अनुमान लगाने वाला स्वतंत्र ऐप',
  },
};
