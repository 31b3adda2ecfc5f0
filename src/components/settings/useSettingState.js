import { useServices, useSetting } from '../../utils/core/hooks/services';

/**
 * A setting and its setter, for a control that changes it.
 * @template {Parameters<typeof useSetting>[0]} Name
 * @param {Name} name
 */
export function useSettingState(name) {
  const { changeSettings } = useServices();
  const value = useSetting(name);
  return /** @type {const} */ ([value, (/** @type {typeof value} */ chosen) => changeSettings({ [name]: chosen })]);
}
