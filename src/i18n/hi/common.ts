import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'तनया',
  back: 'वापस',
  close: 'बंद करें',
  cancel: 'रद्द करें',
  done: 'हो गया',
  save: 'सेव करें',
  edit: 'बदलें',
  delete: 'हटाएँ',
  undo: 'वापस लें',
  tryAgain: 'फिर कोशिश करें',
  loading: 'लोड हो रहा है',
  moreOptions: 'और विकल्प',
  note: 'नोट (ज़रूरी नहीं)',
  todayWithDate: 'आज, {{date}}',
  chooseDate: 'तारीख चुनें',
  notAffiliated:
    'तनया अनुमान लगाने वाला एक स्वतंत्र ऐप है। यह किसी सरकारी संस्था या बैंक से जुड़ा नहीं है और कोई लेन-देन नहीं करता।',
  discard: {
    title: 'बदलाव छोड़ दें?',
    message: 'आपने यहाँ जो भरा है, वह सेव नहीं हुआ है।',
    confirm: 'छोड़ दें',
    cancel: 'भरते रहें',
  },
  mode: { label: 'कितनी बार', monthly: 'हर महीने', yearly: 'हर साल' },
  amountPerPeriod: { monthly: 'हर महीने {{amount}}', yearly: 'हर साल {{amount}}' },
  method: { label: 'भुगतान का तरीका', cash: 'नकद', cheque: 'चेक', online: 'ऑनलाइन' },
  amountProblem: {
    notAnAmount: 'रकम पूरे रुपयों में लिखें।',
    belowMinimum: 'कम से कम {{minimum}} लिखें।',
    aboveMaximum: 'ज़्यादा से ज़्यादा {{maximum}} लिखें।',
    notMultiple: 'रकम ₹50 के गुणक में लिखें, जैसे {{example}}।',
  },
  rateProblem: 'दर 0 से ज़्यादा और 20 तक लिखें, दशमलव के बाद दो अंक तक।',
  missingReason: 'शायद इसे हटा दिया गया है, या बैकअप ने इसे बदल दिया है।',
  missingProfile: {
    title: 'यह प्रोफ़ाइल अब यहाँ नहीं है',
    action: 'पासबुक पर जाएँ',
  },
};
