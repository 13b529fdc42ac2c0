import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { NoteLine } from '../../../components/messages/NoteLine';
import { ListRow } from '../../../components/rows/ListRow';
import { backupFolder } from '../../../device/backupFolder';
import type { Settings } from '../../../domain/ledger/records';
import { t } from '../../../locales';
import { chooseFolder, switchWeeklyBackup } from '../../../stores/backupStore';

function folderText(folder: string | null): string {
  if (!folder) return t('safety.backup.noFolder');
  const name = backupFolder.nameOf(folder);
  return name ? t('safety.backup.folder', { name }) : t('safety.backup.chosenFolder');
}

/** Where backups go, and how often. */
export function BackupOptions({ settings }: { settings: Settings }): ReactElement {
  const runsAlone = backupFolder.keepsAccess && !settings.backupEncrypted;
  return (
    <Card>
      {backupFolder.hasFolders ? (
        <ListRow
          icon="folder-outline"
          title={folderText(settings.backupFolderUri)}
          detail={t('safety.backup.folderHint')}
          onPress={() => void chooseFolder()}
        />
      ) : (
        <NoteLine icon="download" text={t('safety.backup.downloads')} />
      )}
      <SwitchRow
        label={t('safety.backup.weekly')}
        hint={t(`safety.backup.weeklyHints.${runsAlone ? 'alone' : 'prompted'}`)}
        value={settings.backupOn}
        onChange={(isOn) => void switchWeeklyBackup(isOn)}
      />
    </Card>
  );
}
