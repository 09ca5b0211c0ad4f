export {useAdapters} from './AdaptersContext';
export {useFormat} from './FormatContext';
export {ThemeProvider, useTheme} from './ThemeContext';
