import type { branches as english } from '../en/branches';
import type { Translation } from '../translation';

export const branches: Translation<typeof english> = {
  title: 'शाखा खोजें',
  pinLabel: 'पिन कोड',
  pinPlaceholder: '6 अंक',
  search: 'खोजें',
  invalidPin: '6 अंकों का सही पिन कोड लिखें',
  prefixNote: 'इस पिन पर कोई शाखा नहीं; ये पास के ज़िले की हैं',
  resultCount_one: '{{count}} शाखा मिली',
  resultCount_other: '{{count}} शाखाएँ मिलीं',
  partialList: 'बैंकों की सूची अधूरी है। जाने से पहले पूछ लें कि वहाँ यह खाता खुलता है या नहीं।',
  confirmBeforeVisit: 'पहले पूछ लें कि यहाँ यह खाता खुलता है या नहीं।',
  filterLabel: 'शाखा का प्रकार',
  type: { all: 'सभी', post_office: 'डाकघर', bank: 'बैंक' },
  kind: {
    head: 'प्रधान डाकघर',
    sub: 'उप डाकघर',
    branch: 'शाखा डाकघर',
    bank: 'बैंक शाखा',
  },
  firstSearch: {
    title: 'डाकघर या बैंक खोजें',
    message:
      'भारत का कोई भी पिन कोड लिखें और देखें कि खाता कहाँ खोलें या पैसे कहाँ जमा करें। इंटरनेट की ज़रूरत नहीं।',
  },
  noMatch: {
    title: '{{pin}} के आसपास कुछ नहीं मिला',
    message: 'पिन जाँच लें, या पास का पिन लिखें।',
  },
  emptyFilter: {
    post_office: {
      title: 'सूची में यहाँ कोई डाकघर नहीं',
      message: 'पास का पिन कोड लिखें, या कोई बैंक चुनें।',
    },
    bank: {
      title: 'सूची में यहाँ कोई बैंक नहीं',
      message: 'सूची अधूरी है, हो सकता है यहाँ बैंक हो। पास का पिन कोड लिखें, या कोई डाकघर चुनें।',
    },
    showAll: 'सभी दिखाएँ',
  },
  map: {
    offline: { title: 'बिना इंटरनेट नक्शा नहीं दिखेगा', message: 'सूची बिना इंटरनेट भी चलती है।' },
    noPoint: {
      title: 'नक्शे पर इस शाखा की जगह दर्ज नहीं',
      message: 'आपका मैप ऐप इसे नाम और पिन से खोजेगा।',
    },
    noMap: {
      title: 'ऐप के इस वर्ज़न में नक्शा नहीं है',
      message: 'मैप ऐप खोलने के लिए “रास्ता देखें” दबाएँ।',
    },
  },
  approximate: {
    title: 'अनुमानित इलाका',
    message: 'सही जगह पता नहीं है, इसलिए आपका मैप ऐप इसे नाम और पिन से खोजेगा।',
  },
  directions: 'रास्ता देखें',
  directionsFailed: 'मैप ऐप नहीं खुला। कोई मैप ऐप इंस्टॉल करके फिर कोशिश करें।',
};
