import type { ComponentType } from 'react';

import type { ToolId } from '@/domain/tools/tools';
import { AllergyScreen } from '@/features/allergy-sheet/AllergyScreen';
import { BagIdeasScreen } from '@/features/bags/BagIdeasScreen';
import { PartyBagsScreen } from '@/features/bags/PartyBagsScreen';
import { BudgetScreen } from '@/features/budget/BudgetScreen';
import { BuzzerScreen } from '@/features/buzzer/BuzzerScreen';
import { CakeScreen } from '@/features/cake/CakeScreen';
import { ChecklistScreen } from '@/features/checklist/ChecklistScreen';
import { FoodPlannerScreen } from '@/features/food-planner/FoodPlannerScreen';
import { GuestsScreen } from '@/features/guests/GuestsScreen';
import {
  CostumesScreen,
  CraftsScreen,
  DecorationsScreen,
  FoodIdeasScreen,
  GamesScreen,
  MusicScreen,
  ShotListScreen,
} from '@/features/ideas/shelfScreens';
import { ThemePackScreen } from '@/features/ideas/ThemePackScreen';
import { InviteScreen } from '@/features/invite/InviteScreen';
import { OverviewScreen } from '@/features/overview/OverviewScreen';
import { PartyDayScreen } from '@/features/party-day/PartyDayScreen';
import { PhotosScreen } from '@/features/photos/PhotosScreen';
import { PrintablesScreen } from '@/features/printables/PrintablesScreen';
import { ReflectScreen } from '@/features/reflect/ReflectScreen';
import { RunSheetScreen } from '@/features/run-sheet/RunSheetScreen';
import { ShoppingScreen } from '@/features/shopping/ShoppingScreen';
import { EntertainerScreen } from '@/features/suppliers/EntertainerScreen';
import { SuppliersScreen } from '@/features/suppliers/SuppliersScreen';
import { ThankYousScreen } from '@/features/thank-yous/ThankYousScreen';
import { VenueAdvisorScreen } from '@/features/venue-advisor/VenueAdvisorScreen';
import { WeatherPlanScreen } from '@/features/weather-plan/WeatherPlanScreen';

export const TOOL_SCREENS: Record<ToolId, ComponentType> = {
  'allergy-sheet': AllergyScreen,
  'bag-ideas': BagIdeasScreen,
  budget: BudgetScreen,
  buzzer: BuzzerScreen,
  cake: CakeScreen,
  checklist: ChecklistScreen,
  costumes: CostumesScreen,
  crafts: CraftsScreen,
  decorations: DecorationsScreen,
  entertainer: EntertainerScreen,
  'food-ideas': FoodIdeasScreen,
  'food-planner': FoodPlannerScreen,
  games: GamesScreen,
  guests: GuestsScreen,
  invite: InviteScreen,
  music: MusicScreen,
  overview: OverviewScreen,
  'party-bags': PartyBagsScreen,
  'party-day': PartyDayScreen,
  photos: PhotosScreen,
  printables: PrintablesScreen,
  reflect: ReflectScreen,
  'run-sheet': RunSheetScreen,
  'shopping-list': ShoppingScreen,
  'shot-list': ShotListScreen,
  suppliers: SuppliersScreen,
  'thank-yous': ThankYousScreen,
  'theme-pack': ThemePackScreen,
  'venue-advisor': VenueAdvisorScreen,
  'weather-plan': WeatherPlanScreen,
};
