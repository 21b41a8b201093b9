// Installs a standard `URL`. expo-file-system joins paths by assigning `pathname`, which React Native's `URL` ignores.
import 'expo';
// Installs `crypto.getRandomValues`, which uuid requires.
import 'react-native-get-random-values';
