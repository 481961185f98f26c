import Joi from 'joi';

// joi infers no shapes. These wrappers carry the output type, so a schema and its type are declared once.

export type Schema<Output> = Joi.AnySchema<Output>;

export type Infer<Source extends Joi.AnySchema> = NonNullable<
  Source['~standard']['types']
>['output'];

type Shape = Record<string, Joi.AnySchema>;

type OptionalKeys<Fields extends Shape> = {
  [Key in keyof Fields]: undefined extends Infer<Fields[Key]> ? Key : never;
}[keyof Fields];

type InferShape<Fields extends Shape> = {
  [Key in Exclude<keyof Fields, OptionalKeys<Fields>>]: Infer<Fields[Key]>;
} & { [Key in OptionalKeys<Fields>]?: Infer<Fields[Key]> };

function mapShape(
  fields: Shape,
  transform: (field: Joi.AnySchema) => Joi.AnySchema,
): Shape {
  return Object.fromEntries(
    Object.entries(fields).map(([key, field]) => [key, transform(field)]),
  );
}

/** Fields are required unless wrapped in `makeOptional` or `setDefault`. */
export function defineObject<Fields extends Shape>(
  fields: Fields,
): Joi.ObjectSchema<InferShape<Fields>> {
  return Joi.object(
    mapShape(fields, field => Joi.any().required().concat(field)),
  );
}

/** Every field is optional, as in a PATCH body. `fields` must have no defaults. */
export function definePartial<Fields extends Shape>(
  fields: Fields,
): Joi.ObjectSchema<Partial<InferShape<Fields>>> {
  return Joi.object(mapShape(fields, makeOptional));
}

export function defineArray<Item extends Joi.AnySchema>(
  item: Item,
): Joi.ArraySchema<Infer<Item>[]> {
  return Joi.array().items(item as Joi.AnySchema);
}

/**
 * Bounds the items of an array or the keys of an object. joi applies `max` only after validating every entry, which
 * for a body full of them blocks the process for seconds.
 */
export function limitEntries<Source extends Joi.ArraySchema | Joi.ObjectSchema>(
  schema: Source,
  maxCount: number,
  message: string,
): Source {
  const oversizedSchema = (schema.type === 'array' ? Joi.array() : Joi.object())
    .min(maxCount + 1)
    .required();
  return schema.when(oversizedSchema, {
    then: Joi.forbidden().messages({ 'any.unknown': message }),
  }) as Source;
}

/** A query parameter whose values are joined by commas. */
export function defineCommaList<Item extends Joi.AnySchema>(
  item: Item,
  maxLength: number,
): Schema<Infer<Item>[]> {
  const list = defineArray(item);
  return Joi.string<Infer<Item>[]>().custom((text: string, helpers) => {
    const parts = text.split(',').map(part => part.trim());
    if (parts.length > maxLength) {
      return helpers.message({ custom: `Choose at most ${maxLength}` });
    }
    const { value, error } = list.validate(parts);
    return error ? helpers.error('any.invalid') : value;
  });
}

export function defineEnum<const Value extends string>(
  values: readonly Value[],
): Joi.StringSchema<Value> {
  return Joi.string<Value>()
    .valid(...values)
    .insensitive();
}

export function makeOptional<Source extends Joi.AnySchema>(
  schema: Source,
): Schema<Infer<Source> | undefined> {
  return schema.optional();
}

export function makeNullable<Source extends Joi.AnySchema>(
  schema: Source,
): Schema<Infer<Source> | null> {
  return schema.allow(null);
}

export function setDefault<Source extends Joi.AnySchema>(
  schema: Source,
  value: Infer<Source>,
): Schema<Infer<Source>> {
  return schema.optional().default(value);
}
