import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from './paperTheme';
import { darkTheme, lightTheme, ThemeContext } from './theme';

type Props = { choice: 'system' | 'light' | 'dark'; children: ReactNode };

export function ThemeProvider({ choice, children }: Props) {
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
