import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import type { FilePath } from '@/platform/platform-services';
import { useServices } from '@/services/services-context';

import { SHARED_DIRECTORY } from './shared-directory';

const MUTATION_KEY = ['share-file'];

export interface FileShareRequest {
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: string;
  writeFile(path: FilePath): Promise<void>;
}

/** `shareFile` writes a file under SHARED_DIRECTORY, opens the share dialog and shows a failure. */
export function useFileSharing() {
  const { t } = useTranslation();
  const { platform, queryClient } = useServices();
  const { mutate, isPending } = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn({ fileName, mimeType, writeFile }: FileShareRequest) {
      const path: FilePath = `${SHARED_DIRECTORY}/${fileName}`;
      await writeFile(path);
      await platform.sharing.shareFile(platform.files.getUri(path), mimeType);
    },
    onError: () => showToast({ message: t('shareFailed') }),
  });

  /** Does nothing while another share is pending, since Android would reject it. */
  function shareFile(request: FileShareRequest) {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(request);
  }

  return { shareFile, isSharing: isPending };
}
