import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../theme/theme';

/** A view on the brand's green. */
export function Gradient({ children, className = '', ...props }: ViewProps): ReactNode {
  return (
    <View className={`overflow-hidden ${className}`} {...props}>
      <LinearGradient
        colors={[colors['brand-deep'], colors.brand]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
