import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { $ } from 'execa';

interface LinkedLibrary {
  name: string;
  root: string;
  platforms: Record<'android' | 'ios', object | null>;
}

interface CodegenConfig {
  name: string;
  type: 'all' | 'components' | 'modules';
}

/** Asserts that every native library links on both platforms, and returns the libraries. */
export async function checkAutolinking(): Promise<LinkedLibrary[]> {
  const { stdout } = await $`react-native config`;
  const { project, dependencies } = JSON.parse(stdout);
  assert(
    project.android && project.ios,
    'react-native config did not find both android/ and ios/',
  );

  const libraries = Object.values<LinkedLibrary>(dependencies);
  assert(libraries.length > 0, 'react-native config found no native library');
  for (const { name, platforms } of libraries) {
    assert(platforms.android, `${name} does not autolink on Android`);
    assert(platforms.ios, `${name} does not autolink on iOS`);
  }
  return libraries;
}

function listGeneratedPaths({ name, type }: CodegenConfig): string[] {
  const android = 'android/app/build/generated/source/codegen/jni';
  const ios = 'build/generated/ios/ReactCodegen';
  return type === 'components'
    ? [android, ios].map(root => `${root}/react/renderer/components/${name}`)
    : [`${android}/${name}.h`, `${ios}/${name}`];
}

/** Asserts that codegen generates both platforms' interfaces for every library that declares a spec. */
export async function checkCodegen(
  libraries: LinkedLibrary[],
  outputDirectory: string,
): Promise<void> {
  await $`react-native codegen --platform all --outputPath ${outputDirectory}`;

  for (const { name, root } of libraries) {
    const { codegenConfig } = JSON.parse(
      await readFile(join(root, 'package.json'), 'utf8'),
    );
    if (!codegenConfig || codegenConfig.includesGeneratedCode) {
      continue;
    }
    const specs: CodegenConfig[] = codegenConfig.libraries ?? [codegenConfig];
    for (const path of specs.flatMap(listGeneratedPaths)) {
      assert(
        existsSync(join(outputDirectory, path)),
        `Codegen did not generate ${path} for ${name}`,
      );
    }
  }
}
