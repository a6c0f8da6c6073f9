<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'sha256-__hash__' 'wasm-unsafe-eval'; worker-src blob:; child-src blob:; img-src blob: data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Document</title>
    <style>
      body {
        margin: 0;
      }
      main {
        position: fixed;
        inset: 0;
        overflow: auto;
        outline: none;
        touch-action: pan-x pan-y;
        overflow-anchor: none;
      }
      #pages {
        box-sizing: border-box;
        width: calc(100% * var(--zoom, 1));
        padding-bottom: 64px;
      }
      .page {
        position: relative;
        display: block;
        width: 94%;
        margin: 3% auto;
        background: white;
        box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
      }
      canvas {
        position: absolute;
        width: 100%;
        height: 100%;
      }
      .page p {
        margin: 0;
        padding: 24px;
        font: 16px sans-serif;
      }
    </style>
  </head>
  <body>
    <main tabindex="0"><div id="pages"></div></main>
    <!-- prettier-ignore -->
    <script type="text/plain" id="licences">__licences__</script>
    <!-- prettier-ignore -->
    <script type="text/plain" id="worker">__worker__</script>
    <!-- prettier-ignore -->
    <script type="text/plain" id="data">__data__</script>
    <!-- prettier-ignore -->
    <script>__script__</script>
  </body>
</html>
