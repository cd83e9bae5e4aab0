import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Button, ScreenFooter, Toast } from '../../design-system';
import { noticeDismissed, selectNotice } from '../../store/noticeSlice';
import { retryWrite, selectStorageStatus } from '../../store/persistence/storageStatusSlice';

const styles = StyleSheet.create({ belowScreens: { marginBottom: 0 } });

export default function Notices() {
  const dispatch = useDispatch();
  const { message, serial } = useSelector(selectNotice);
  const { unsaved } = useSelector(selectStorageStatus);
  const dismiss = useCallback(() => dispatch(noticeDismissed()), [dispatch]);

  return (
    <>
      {unsaved && (
        <ScreenFooter style={styles.belowScreens}>
          <Banner message="Your latest changes weren’t saved. The phone may be out of space.">
            <Button compact label="Retry" onPress={() => dispatch(retryWrite())} />
          </Banner>
        </ScreenFooter>
      )}
      {message && <Toast key={serial} message={message} onExpire={dismiss} />}
    </>
  );
}
