import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, Sheet, showToast } from '@/components/ui';
import { useDateFormatter, useLanguage, useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useTheme } from '@/theme';

import type { DocumentLocale, ExportDocument } from './types';
import { writeDocument, type ExportFormat } from './writeDocument';

const FORMAT_ROWS = [
  { format: 'xlsx', icon: 'file-table-outline', tone: 'success' },
  { format: 'pdf', icon: 'file-document-outline', tone: 'accent' },
] as const;

interface ExportSheetProps {
  title: string;
  subtitle: string;
  /** Called once a format is chosen. */
  buildDocument: (locale: DocumentLocale) => ExportDocument;
  onClose: () => void;
}

/** The XLSX and PDF menu. It stays open while the file is written; closing it cancels the share. */
export function ExportSheet({ title, subtitle, buildDocument, onClose }: ExportSheetProps) {
  const t = useTranslator();
  const { colors } = useTheme();
  const services = useServices();
  const locale = { t, dateFormatter: useDateFormatter(), languageCode: useLanguage().code };
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function exportDocument(format: ExportFormat): Promise<void> {
    if (pendingFormat !== null) return;
    setPendingFormat(format);
    const document = buildDocument(locale);
    const uri = await writeDocument(services, document, format, locale).catch(() => null);
    if (!isOpen.current) return;
    onClose();
    if (uri === null) return showToast(t('documents.writeFailed'), { isError: true });
    await services.shareSheet
      .shareFile(uri, { fileType: format, title: document.title })
      .catch(() => showToast(t('documents.shareFailed'), { isError: true }));
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose} holdsRows>
      {FORMAT_ROWS.map(({ format, icon, tone }) => {
        const isPending = format === pendingFormat;
        return (
          <ListRow
            key={format}
            icon={icon}
            tone={tone}
            title={t(`documents.${format}.title`)}
            subtitle={isPending ? t('documents.preparing') : t(`documents.${format}.subtitle`)}
            aria-busy={isPending}
            trailing={isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
            onPress={() => exportDocument(format)}
          />
        );
      })}
    </Sheet>
  );
}
