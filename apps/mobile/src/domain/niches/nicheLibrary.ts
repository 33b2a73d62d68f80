import type { Niche } from '@creator/contracts/niches';
import { ART_NICHE } from './art.ts';
import { BEAUTY_NICHE } from './beauty.ts';
import { BOOKS_NICHE } from './books.ts';
import { BUSINESS_NICHE } from './business.ts';
import { CAREER_NICHE } from './career.ts';
import { CARS_NICHE } from './cars.ts';
import { COMEDY_NICHE } from './comedy.ts';
import { DATING_NICHE } from './dating.ts';
import { EDUCATION_NICHE } from './education.ts';
import { FASHION_NICHE } from './fashion.ts';
import { FITNESS_NICHE } from './fitness.ts';
import { FOOD_NICHE } from './food.ts';
import { GAMING_NICHE } from './gaming.ts';
import { HOME_NICHE } from './home.ts';
import { MARKETING_NICHE } from './marketing.ts';
import { MONEY_NICHE } from './money.ts';
import { MUSIC_NICHE } from './music.ts';
import type { NicheDefinition } from './NicheDefinition.ts';
import { PARENTING_NICHE } from './parenting.ts';
import { PETS_NICHE } from './pets.ts';
import { PHOTO_NICHE } from './photo.ts';
import { PROPERTY_NICHE } from './property.ts';
import { SPORTS_NICHE } from './sports.ts';
import { TECH_NICHE } from './tech.ts';
import { TRAVEL_NICHE } from './travel.ts';
import { WELLNESS_NICHE } from './wellness.ts';

export const NICHE_LIBRARY: Record<Niche, NicheDefinition> = {
  fitness: FITNESS_NICHE,
  food: FOOD_NICHE,
  beauty: BEAUTY_NICHE,
  fashion: FASHION_NICHE,
  travel: TRAVEL_NICHE,
  money: MONEY_NICHE,
  business: BUSINESS_NICHE,
  marketing: MARKETING_NICHE,
  tech: TECH_NICHE,
  gaming: GAMING_NICHE,
  parenting: PARENTING_NICHE,
  wellness: WELLNESS_NICHE,
  dating: DATING_NICHE,
  career: CAREER_NICHE,
  education: EDUCATION_NICHE,
  comedy: COMEDY_NICHE,
  music: MUSIC_NICHE,
  art: ART_NICHE,
  photo: PHOTO_NICHE,
  books: BOOKS_NICHE,
  home: HOME_NICHE,
  property: PROPERTY_NICHE,
  cars: CARS_NICHE,
  pets: PETS_NICHE,
  sports: SPORTS_NICHE,
};
