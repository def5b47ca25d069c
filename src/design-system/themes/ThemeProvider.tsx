import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from './paperTheme';
import { darkTheme, lightTheme, ThemeContext } from './theme';

type Props = { choice: 'system' | 'light' | 'dark'; children: ReactNode };

export function ThemeProvider({ choice, children }: Props) {
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  // The system's own dialogs and bars follow the choice too.
  useLayoutEffect(() => {
    Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
  }, [choice]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
