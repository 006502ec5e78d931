import { memo } from 'react';

import { AppText, Icon, ListGroup, ListRow, showToast, type ListRowProps } from '@/components/ui';
import { OFFICIAL_PAGES, type FormRef, type OfficialPage, type OfficialPageId } from '@/data/forms';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useServices } from '@/services';

function OfficialPageRow({ page, children, ...rowProps }: ListRowProps & { page: OfficialPage }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const { network, browser } = useServices();

  // The browser cannot report a page that fails to load, so the network is checked first.
  async function tryOpenPage(): Promise<boolean> {
    if (!(await network.isOnline())) return false;
    await browser.openPage(page.url);
    return true;
  }

  async function openPage(): Promise<void> {
    const isOpened = await tryOpenPage().catch(() => false);
    if (!isOpened) showToast(t('guide.offline'), { isError: true });
  }

  return (
    <ListRow
      {...rowProps}
      role="link"
      onPress={openPage}
      trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
    >
      {children}
      <AppText variant="caption" color="textSecondary">
        {t('guide.verifiedOn', { date: formatDate(page.verifiedOn) })}
      </AppText>
    </ListRow>
  );
}

const FormRow = memo(function FormRow({ form }: { form: FormRef }) {
  const t = useTranslator();
  const { id, schemeNumber, postOfficeNumber } = form;
  return (
    <OfficialPageRow
      page={form}
      icon="file-document-edit-outline"
      title={t(`guide.forms.${id}.title`)}
      subtitle={t(`guide.forms.${id}.purpose`)}
    >
      <AppText variant="captionStrong" color="primary">
        {schemeNumber
          ? t('guide.formNumbers', { schemeNumber, postOfficeNumber })
          : t('guide.postOfficeFormNumber', { postOfficeNumber })}
      </AppText>
    </OfficialPageRow>
  );
});

export function FormList({ forms }: { forms: readonly FormRef[] }) {
  const t = useTranslator();
  if (forms.length === 0) return null;
  return (
    <ListGroup title={t('guide.formsHeading')}>
      {forms.map((form) => (
        <FormRow key={form.id} form={form} />
      ))}
    </ListGroup>
  );
}

export function OfficialPageList({ pageIds }: { pageIds: readonly OfficialPageId[] }) {
  const t = useTranslator();
  return (
    <ListGroup title={t('guide.pagesHeading')}>
      {pageIds.map((id) => (
        <OfficialPageRow
          key={id}
          page={OFFICIAL_PAGES[id]}
          icon="web"
          title={t(`guide.pages.${id}`)}
        />
      ))}
    </ListGroup>
  );
}
