import type {View} from 'react-native';

export interface ViewCapture {
  /**
   * Renders `view` to a temporary PNG file and returns its URI. The view needs
   * `collapsable={false}` and a background colour.
   */
  captureImage(view: View): Promise<string>;
}
