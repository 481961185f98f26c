import { useSyncExternalStore, type ReactElement } from 'react';
import {
  getDeviceSetting,
  setDeviceSetting,
  subscribeToDeviceSetting,
  type DeviceSetting,
} from '../device/deviceSettings';

function SettingSwitch({
  name,
  label,
}: {
  name: DeviceSetting;
  label: string;
}): ReactElement {
  const isEnabled = useSyncExternalStore(
    listener => subscribeToDeviceSetting(name, listener),
    () => getDeviceSetting(name),
  );
  return (
    <li>
      <label>
        {label}
        <input
          type="checkbox"
          role="switch"
          checked={isEnabled}
          onChange={() => setDeviceSetting({ name, isEnabled: !isEnabled })}
        />
      </label>
    </li>
  );
}

interface DeviceSectionProps {
  onRestart: () => void;
  onOpenLink: (link: string) => void;
  onScreenSizeChange: (size: string) => void;
}

export function DeviceSection({
  onRestart,
  onOpenLink,
  onScreenSizeChange,
}: DeviceSectionProps): ReactElement {
  return (
    <section>
      <h2>Phone</h2>
      <ul>
        <li className="screen-size">
          <label>
            Screen
            <select
              defaultValue="phone"
              onChange={event => onScreenSizeChange(event.target.value)}
            >
              <option value="narrow">Small phone</option>
              <option value="phone">Phone</option>
              <option value="tablet">Tablet</option>
            </select>
          </label>
        </li>
        <SettingSwitch name="airplaneMode" label="Airplane mode" />
        <SettingSwitch name="largeText" label="Text at 200%" />
        <SettingSwitch name="cameraDenied" label="Deny camera access" />
        <SettingSwitch name="libraryDenied" label="Deny photo library access" />
        <SettingSwitch name="notificationsDenied" label="Deny notifications" />
        <SettingSwitch name="storageFull" label="Storage is full" />
      </ul>
      <form
        className="controls"
        action={formData => onOpenLink(String(formData.get('link')).trim())}
      >
        <input
          name="link"
          aria-label="Link"
          placeholder="woolgather://projects/…"
          required
        />
        <button>Open link</button>
      </form>
      <button onClick={onRestart}>Restart the app</button>
    </section>
  );
}
