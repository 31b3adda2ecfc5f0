import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { DownloadButton } from '../../components/DownloadButton';
import { Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { useDownloadStatus } from '../../utils/hooks/downloads';
import { useService, useServices, useStringsOf } from '../../utils/hooks/services';
import { downloadStrings } from '../../utils/i18n/downloads';
import { createDownloads } from '../../utils/services/downloads';

export const DownloadRow = memo(
  /** @param {{ download: import('../../utils/domain/download').Download }} props */
  function DownloadRow({ download }) {
    const styles = useStyles();
    const t = useStringsOf(downloadStrings);
    const { reportFailedSave } = useServices();
    const { remove } = useService(createDownloads);
    const { id, track, state } = download;
    const texts = (
      <>
        <Text>{track.title}</Text>
        {/* Progress changes too often to be read out. */}
        <Text
          variant="caption"
          color={state === 'failed' ? 'danger' : 'muted'}
          aria-live={state === 'downloading' ? 'off' : 'polite'}
        >
          {useDownloadStatus(download)}
        </Text>
      </>
    );
    return (
      <View style={styles.row} testID={`download-${id}`}>
        <View style={styles.texts}>{texts}</View>
        <DownloadButton track={track} doneIcon="trash-can-outline" />
        {state === 'failed' && (
          <IconButton
            icon="trash-can-outline"
            label={t.remove(track.title)}
            onPress={() => remove([id]).catch(reportFailedSave)}
          />
        )}
      </View>
    );
  },
);

const useStyles = themedStyles((colors) => ({
  row: { ...row, borderBottomWidth: 1, borderColor: colors.line },
  texts: { flex: 1, paddingVertical: space.sm },
}));
