export {useAdapters} from './AdaptersContext';
export {useFormat} from './FormatContext';
export {useTheme} from './ThemeContext';
