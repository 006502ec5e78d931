import type { plans as english } from '../en/plans';
import type { Translation } from '../translation';

export const plans: Translation<typeof english> = {
  title: 'सेव किए प्लान',
  terms: '{{rate}}% · {{fy}} से',
  growsTo: 'मैच्योरिटी पर {{amount}}',
  openHint: 'इसे कैलकुलेटर में खोलता है',
  deletePlan: '{{plan}} वाला प्लान हटाएँ',
  deleted: 'प्लान हटा दिया गया',
  noProfile: 'बिना प्रोफ़ाइल',
  footnote: 'प्लान को कैलकुलेटर में खोलने के लिए उस पर टैप करें।',
  empty: {
    title: 'अभी कोई प्लान सेव नहीं है',
    message: 'कैलकुलेटर में कोई रकम आज़माएँ, फिर उसे यहाँ रखने के लिए “प्लान\u00a0सेव\u00a0करें” दबाएँ।',
  },
  save: {
    title: 'प्लान सेव करें',
    question: 'यह प्लान किसके लिए है?',
    noProfileHint: 'सिर्फ़ “सेव किए प्लान” में दिखेगा',
    firstProfileHint: 'बेटी के नाम से प्लान सेव करने के लिए पासबुक में उसकी प्रोफ़ाइल जोड़ें।',
    saved: 'प्लान सेव हो गया',
    savedFor: '{{name}} के लिए प्लान सेव हो गया',
  },
};
