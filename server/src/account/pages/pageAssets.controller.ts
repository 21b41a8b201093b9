import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { Controller, Get, Header, Param, StreamableFile } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../../auth/auth.decorators.ts';
import { PAGES_DIRECTORY } from '../../paths.ts';

const CACHE_CONTROL = 'public, max-age=86400';
const fontWeightSchema = z.enum(['400', '700']);

const require = createRequire(import.meta.url);
const FONT_PATHS = {
  400: require.resolve('@fontsource/literata/files/literata-latin-400-normal.woff2'),
  700: require.resolve('@fontsource/literata/files/literata-latin-700-normal.woff2'),
};

/** The pages load nothing from another host. */
@ApiExcludeController()
@Controller('assets')
export class PageAssetsController {
  @Public()
  @Get('pages.css')
  @Header('Cache-Control', CACHE_CONTROL)
  getStyleSheet(): StreamableFile {
    return new StreamableFile(
      createReadStream(join(PAGES_DIRECTORY, 'pages.css')),
      { type: 'text/css' },
    );
  }

  @Public()
  @Get('literata-:weight.woff2')
  @Header('Cache-Control', CACHE_CONTROL)
  getFont(
    @Param('weight', { schema: fontWeightSchema })
    weight: z.infer<typeof fontWeightSchema>,
  ): StreamableFile {
    return new StreamableFile(createReadStream(FONT_PATHS[weight]), {
      type: 'font/woff2',
    });
  }
}
