import path from 'node:path';
import type { ReferenceObject, SchemaObject } from '@nestjs/swagger';
import ts from 'typescript';

type Schema = SchemaObject | ReferenceObject;

export interface ReplySchemas {
  /** Each route's reply, by its OpenAPI operation id: `ClientsController_list`. */
  operations: Record<string, Schema>;
  components: Record<string, Schema>;
}

const serverSourceDirectory = path.resolve(import.meta.dirname, '../server/src');

const hasFlag = (type: ts.Type, flag: ts.TypeFlags): boolean => (type.flags & flag) !== 0;

/** The checker's order depends on which types it met first, so the output is sorted. */
function sortByKey<Value>(entries: Iterable<[string, Value]>): Record<string, Value> {
  return Object.fromEntries([...entries].sort(([a], [b]) => (a < b ? -1 : 1)));
}

function getComponentName(type: ts.Type): string | undefined {
  if (type.isClassOrInterface()) return type.symbol.name;
  return type.aliasTypeArguments ? undefined : type.aliasSymbol?.name;
}

/** Converts JSON-compatible types to OpenAPI 3.0 schemas. Named object types become components. */
class SchemaConverter {
  readonly components = new Map<string, Schema>();
  private readonly typesByName = new Map<string, ts.Type>();

  constructor(private readonly checker: ts.TypeChecker) {}

  convertType(type: ts.Type): Schema {
    const isNullable =
      type.isUnion() && type.types.some((member) => hasFlag(member, ts.TypeFlags.Null));
    const schema = this.convertNonNullable(type.getNonNullableType());
    if (!isNullable) return schema;
    if ('$ref' in schema) return { nullable: true, allOf: [schema] };
    return { ...schema, nullable: true, ...(schema.enum && { enum: [...schema.enum, null] }) };
  }

  private convertNonNullable(type: ts.Type): Schema {
    const members = type.isUnion() ? type.types : [type];
    if (members.every((member) => member.isStringLiteral())) {
      return { type: 'string', enum: members.map(({ value }) => value).sort() };
    }
    if (members.every((member) => hasFlag(member, ts.TypeFlags.BooleanLike)))
      return { type: 'boolean' };
    if (members.every((member) => hasFlag(member, ts.TypeFlags.NumberLike)))
      return { type: 'number' };
    if (type.isUnion()) return { anyOf: members.map((member) => this.convertType(member)) };
    if (hasFlag(type, ts.TypeFlags.StringLike)) return { type: 'string' };
    if (type.aliasSymbol?.name === 'Money') return { type: 'integer' };
    if (hasFlag(type, ts.TypeFlags.NonPrimitive)) return { type: 'object' };
    const itemType = this.checker.isArrayType(type) && type.getNumberIndexType();
    if (itemType) return { type: 'array', items: this.convertType(itemType) };
    if (hasFlag(type, ts.TypeFlags.Object | ts.TypeFlags.Intersection)) {
      const name = getComponentName(type);
      return name ? this.registerComponent(name, type) : this.convertObject(type);
    }
    throw new Error(`The type ${this.checker.typeToString(type)} has no OpenAPI schema`);
  }

  private registerComponent(name: string, type: ts.Type): ReferenceObject {
    if (!this.typesByName.has(name)) {
      this.typesByName.set(name, type);
      this.components.set(name, this.convertObject(type));
    }
    if (this.typesByName.get(name) !== type) throw new Error(`Two reply types are named ${name}`);
    return { $ref: `#/components/schemas/${name}` };
  }

  private convertObject(type: ts.Type): SchemaObject {
    const valueType = type.getStringIndexType();
    if (valueType) return { type: 'object', additionalProperties: this.convertType(valueType) };
    const symbols = type.getProperties();
    const properties = sortByKey(
      symbols.map((symbol) => [
        symbol.name,
        this.convertType(this.checker.getTypeOfSymbol(symbol)),
      ]),
    );
    const required = symbols
      .filter(({ flags }) => (flags & ts.SymbolFlags.Optional) === 0)
      .map(({ name }) => name)
      .sort();
    return { type: 'object', ...(required.length > 0 && { required }), properties };
  }
}

/** Derives each route's reply schema from the return type of its controller method. */
export function generateReplySchemas(): ReplySchemas {
  const controllerPaths = ts.sys.readDirectory(serverSourceDirectory, ['.controller.ts']);
  const program = ts.createProgram(controllerPaths, {
    strict: true,
    module: ts.ModuleKind.Preserve,
    lib: ['lib.es2023.d.ts'],
  });
  const checker = program.getTypeChecker();
  const converter = new SchemaConverter(checker);
  const operations = new Map<string, Schema>();

  const controllers = controllerPaths.flatMap(
    (file) => program.getSourceFile(file)?.statements.filter(ts.isClassDeclaration) ?? [],
  );
  for (const controller of controllers) {
    const routeMethods = controller.members.filter(ts.isMethodDeclaration).filter(ts.getDecorators);
    for (const method of routeMethods) {
      const operationId = `${controller.name?.text}_${method.name.getText()}`;
      const replyType =
        method.type && checker.getAwaitedType(checker.getTypeFromTypeNode(method.type));
      if (!replyType) throw new Error(`${operationId} has no return type annotation`);
      operations.set(operationId, converter.convertType(replyType));
    }
  }
  return { operations: sortByKey(operations), components: sortByKey(converter.components) };
}
