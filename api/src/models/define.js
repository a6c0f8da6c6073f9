import { randomUUID } from 'node:crypto';
import { DataTypes, Model } from 'sequelize';
import { clock } from '../clock.js';

const declared = [];

/** Declares a model before any database is open. Migrations own the tables; this names their columns. */
export function defineModel(tableName, columns, options = {}) {
  const model = class extends Model {};
  // Sequelize writes into a column's definition, and several columns share one.
  const ownColumns = () => Object.fromEntries(Object.entries(columns).map(([name, column]) => [name, column.type ? { ...column } : column]));
  declared.push((sequelize) => model.init(ownColumns(), { ...options, sequelize, tableName, modelName: tableName, timestamps: false }));
  return model;
}

export const bindModels = (sequelize) => declared.forEach((bind) => bind(sequelize));

export const { BOOLEAN, DATE: TIME, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;
export const ID = { type: UUID, primaryKey: true, defaultValue: () => randomUUID() };
export const NOW = { type: TIME, defaultValue: () => clock.now() };
export const TEXTS = { type: DataTypes.ARRAY(TEXT), defaultValue: [] };
export const withDefault = (type, defaultValue) => ({ type, defaultValue });
