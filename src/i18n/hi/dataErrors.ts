import type { dataErrors as english } from '../en/dataErrors';
import type { Translation } from '../translation';

export const dataErrors: Translation<typeof english> = {
  writeFailed: 'सेव नहीं हो सका, इसलिए कुछ नहीं बदला। फ़ोन में थोड़ी जगह खाली करके फिर कोशिश करें।',
  storageFull:
    'सेव नहीं हुआ: तनया में और रिकॉर्ड नहीं आ सकते। बैकअप लें, फिर जिस प्रोफ़ाइल की ज़रूरत नहीं उसे हटाएँ।',
  eraseIncomplete:
    'आपके रिकॉर्ड मिट गए हैं, पर कुछ बची हुई चीज़ें नहीं हट सकीं। अगली बार खोलने पर तनया फिर कोशिश करेगा।',
  notLoaded: 'सेव नहीं हुआ: आपके रिकॉर्ड अभी खुले नहीं हैं।',
  unreadable: 'वे रिकॉर्ड पढ़े नहीं जा सके, इसलिए कुछ नहीं बदला।',
  invalidRecord: 'सेव नहीं हुआ: भरी गई कोई जानकारी मान्य नहीं है।',
  duplicateRecord: 'सेव नहीं हुआ: यह पहले से दर्ज है।',
  missingProfile: 'सेव नहीं हुआ: वह प्रोफ़ाइल अब मौजूद नहीं है।',
  entryOutsidePeriod: 'सेव नहीं हुआ: {{date}} की एंट्री {{name}} के खाते की अवधि से बाहर हो जाती।',
  balanceOutsidePeriod: 'सेव नहीं हुआ: {{fy}} का पासबुक बैलेंस {{name}} के खाते की अवधि से बाहर हो जाता।',
  aboveFyMaximum: 'सेव नहीं हुआ: {{fy}} में {{name}} की जमा ₹1,50,000 की सीमा से ज़्यादा हो जाती।',
  overdrawn: 'सेव नहीं हुआ: {{fy}} में {{name}} का बैलेंस शून्य से कम हो जाता। पहले उस साल की निकासी बदलें।',
};
