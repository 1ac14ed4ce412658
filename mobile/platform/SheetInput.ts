/** Tells the sheet about focus, so that it rises with the keyboard. */
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
