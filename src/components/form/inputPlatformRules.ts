import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

/** TalkBack reads an input's text in place of its name, so there the visible label stays audible. */
export const HIDES_VISIBLE_LABEL = !IS_ANDROID;

/** On Android, a drag that starts on a right-aligned input does not scroll the form. */
export const VALUE_ALIGNMENT_CLASS = IS_ANDROID ? '' : 'text-right';
