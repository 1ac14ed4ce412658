// The app without its screens, as a phone runs it. The browser tests steer it through `window.phone`.
import { restoreSession } from '../../api/session';
import { decide, hangUp, startSearch } from '../../stores/actions';
import { useActivity } from '../../stores/activity';
import { setMuted, setSpeaker, useCall } from '../../stores/call';
import { closeReportForm, openReportForm } from '../../stores/reportForm';
import { startServerSync } from '../../stores/serverSync';
import { sendEvent } from './bridge';
import { foregroundService, phoneAudio } from './reactNative';
import { heldNatively } from './webrtcModule';

const phone = {
  startSearch,
  decide,
  hangUp,
  setMuted,
  setSpeaker,
  openReportForm,
  closeReportForm,
  sendEvent,
  state: () => ({
    activity: useActivity.getState().activity,
    call: useCall.getState(),
    audio: phoneAudio,
    service: foregroundService.running,
    heldNatively: heldNatively(),
  }),
};

void restoreSession().then(() => {
  startServerSync();
  Object.assign(window, { phone });
});
