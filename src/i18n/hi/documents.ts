import type { documents as english } from '../en/documents';
import type { Translation } from '../translation';

export const documents: Translation<typeof english> = {
  xlsx: { title: 'एक्सेल (XLSX)', subtitle: 'स्प्रेडशीट, जिसमें आप बदलाव कर सकें' },
  pdf: { title: 'PDF', subtitle: 'प्रिंट करने या भेजने के लिए तैयार' },
  preparing: 'फ़ाइल बन रही है…',
  writeFailed: 'फ़ाइल सेव नहीं हो सकी, इसलिए कुछ शेयर नहीं हुआ। जगह खाली करके फिर कोशिश करें।',
  shareFailed: 'शेयर करने का विकल्प नहीं खुल सका। फिर कोशिश करें।',
  byline: 'तनया · सुकन्या बचत कैलकुलेटर और पासबुक',
  sheetTitle: 'तनया · {{title}}',
  total: 'कुल',
};
