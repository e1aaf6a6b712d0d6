import { Component } from 'react';
import { View } from 'react-native';
import { measureText } from '@/lib/drawing/measure-text';
import type { MeasureText, Scene } from '@/lib/drawing/types';
import { SceneSurface } from './scene-surface';
import { Text } from './text';

type Props = { width: number; height: number; build(measure: MeasureText): Scene };
type State = { build?: Props['build']; hasFailed: boolean };

const BOX = {
  alignSelf: 'center',
  alignItems: 'center',
  justifyContent: 'center',
  pointerEvents: 'none',
} as const;

const Painting = ({ build }: Pick<Props, 'build'>) => <SceneSurface scene={build(measureText)} />;

/** A drawing that fails leaves the figures around it standing, and the next scene is tried afresh. */
export class SceneView extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  static getDerivedStateFromProps = ({ build }: Props, state: State) =>
    build === state.build ? null : { build, hasFailed: false };

  render() {
    const { width, height, build } = this.props;
    return (
      <View style={[BOX, { width, height }]}>
        {this.state.hasFailed ? (
          <Text tone="muted">{"Couldn't show the drawing"}</Text>
        ) : (
          <Painting build={build} />
        )}
      </View>
    );
  }
}
