import { useWindowDimensions } from 'react-native';

/** True on small phones, where decoration gives way to what the member must see without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}
