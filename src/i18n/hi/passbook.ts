import type { passbook as english } from '../en/passbook';
import type { Translation } from '../translation';

export const passbook: Translation<typeof english> = {
  confirmation: {
    title: 'बैलेंस नहीं बदलेगा',
    message_one:
      'आपने {{fys}} का बैलेंस कागज़ी पासबुक से पक्का किया है, और आगे के साल उसी रकम से चलते हैं।',
    message_other:
      'आपने {{fys}} के बैलेंस कागज़ी पासबुक से पक्के किए हैं, और आगे के साल उन्हीं रकमों से चलते हैं।',
    remove_one: 'पक्का किया बैलेंस हटाएँ',
    remove_other: 'पक्के किए बैलेंस हटाएँ',
    removed_one: 'पक्का किया बैलेंस हटा दिया',
    removed_other: 'पक्के किए {{count}} बैलेंस हटा दिए',
  },
};
