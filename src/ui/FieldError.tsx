import { use, useEffect, useEffectEvent, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { FieldErrorScrollingContext, type ViewInstance } from './field-error-scrolling';
import { InlineError } from './InlineError';

interface FieldErrorProps {
  message: string;
  hint?: string;
  style?: ViewProps['style'];
}

/** The error below a field. A `FormLayout` scrolls its first one into view. */
export function FieldError({ message, hint, style }: FieldErrorProps) {
  const scrolling = use(FieldErrorScrollingContext);
  const viewRef = useRef<ViewInstance>(null);
  const requestScroll = useEffectEvent(() => {
    if (viewRef.current) scrolling?.requestScroll(viewRef.current);
  });
  useEffect(() => requestScroll(), [message, scrolling?.revision]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <InlineError message={message} hint={hint} />
    </View>
  );
}
