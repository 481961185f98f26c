import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SESSION_FACTORIES, type CatalogSession } from '../catalog/sessions.ts';
import { capturePages, type CaptureEnvironment } from './capture.ts';
import { writeContactSheets } from './contact-sheets.ts';
import { VARIANTS } from './variants.ts';

const OUTPUT_DIRECTORY = '.cache/screenshots';

export interface CatalogOptions {
  variantNames: string[];
  namePattern: RegExp;
  maxPageCount: number;
}

/** A screen that fails to open is reported and captured as it stands, so that the rest still run. */
async function captureSession(
  environment: CaptureEnvironment,
  session: CatalogSession,
  variantName: string,
  maxPageCount: number,
) {
  const catalogPhone = await environment.launchPhone(
    session,
    VARIANTS[variantName],
  );
  const { page, consoleErrors } = catalogPhone.phone;
  const paths: string[] = [];
  for (const screen of session.screens) {
    const pathPrefix = join(OUTPUT_DIRECTORY, variantName, screen.name);
    await catalogPhone
      .openScreen(screen)
      .catch(error => reportFailure(pathPrefix, error.message));
    paths.push(...(await capturePages(catalogPhone, pathPrefix, maxPageCount)));
    consoleErrors
      .splice(0)
      .forEach(message => reportFailure(pathPrefix, message));
  }
  await page.context().close();
  return paths;
}

function reportFailure(pathPrefix: string, message: string) {
  console.error(`${pathPrefix}: ${message}`);
  process.exitCode = 1;
}

/** Replaces the output directory with the matching screens and their contact sheets. */
export async function captureCatalog(
  environment: CaptureEnvironment,
  { variantNames, namePattern, maxPageCount }: CatalogOptions,
) {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const pathsByVariant = new Map<string, string[]>(
    variantNames.map(name => [name, []]),
  );

  for (const [sessionName, createSession] of Object.entries(
    SESSION_FACTORIES,
  )) {
    const session = await createSession(environment.community);
    const screens = session.screens
      .map(screen => ({ ...screen, name: `${sessionName}-${screen.name}` }))
      .filter(screen => namePattern.test(screen.name));
    if (screens.length === 0) {
      continue;
    }
    console.log(`Capturing ${sessionName} (${screens.length})`);
    for (const [variantName, paths] of pathsByVariant) {
      paths.push(
        ...(await captureSession(
          environment,
          { ...session, screens },
          variantName,
          maxPageCount,
        )),
      );
    }
  }

  for (const [variantName, paths] of pathsByVariant) {
    const outputPrefix = join(OUTPUT_DIRECTORY, variantName);
    await writeContactSheets(paths, VARIANTS[variantName], outputPrefix);
    console.log(`${paths.length} captures in ${outputPrefix}`);
  }
}
