import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';

type Control<Props> = (props: Props) => ReactNode;

/**
 * Like `memo`, but a new `onPress` function alone causes no re-render, so callers can pass inline
 * handlers. A press always calls the latest `onPress`.
 */
export function memoizeControl<Props extends { onPress: () => void }>(
  Component: Control<Props>
): Control<Props> {
  const Memoized: Control<Props> = memo(Component);

  return function MemoizedControl(props) {
    const latestOnPress = useRef(props.onPress);
    useLayoutEffect(() => {
      latestOnPress.current = props.onPress;
    });
    const onPress = useCallback(() => latestOnPress.current(), []);
    return <Memoized {...props} onPress={onPress} />;
  };
}
