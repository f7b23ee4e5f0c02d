import type { ComponentType } from 'react';
import { Pressable } from 'react-native';
import type { PressTargetProps } from './pressTargetProps';

export const PressTarget: ComponentType<PressTargetProps> = Pressable;
