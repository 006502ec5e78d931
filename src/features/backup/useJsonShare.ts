import { showToast } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useToday } from '@/stores';

interface JsonShareOptions {
  /** The file is named `<baseName>-<today>.json`. */
  baseName: string;
  title: string;
  createText: () => string | Promise<string>;
}

/** Returns a function that writes a file and shares it. It resolves to whether the sheet opened. */
export function useJsonShare() {
  const t = useTranslator();
  const { fileSystem, shareSheet } = useServices();
  const today = useToday();
  return async ({ baseName, title, createText }: JsonShareOptions): Promise<boolean> => {
    try {
      const uri = await fileSystem.writeCacheFile(`${baseName}-${today}.json`, await createText());
      await shareSheet.shareFile(uri, { fileType: 'json', title });
      return true;
    } catch {
      showToast(t('backup.export.failed'), { isError: true });
      return false;
    }
  };
}
