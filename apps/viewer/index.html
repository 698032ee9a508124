<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta name="format-detection" content="telephone=no" />
    <meta property="og:title" content="Follow the balloon live" />
    <meta property="og:site_name" content="Downwind" />
    <meta
      property="og:description"
      content="See where the balloon is and drive to it. No app or account needed."
    />
    <title>Downwind</title>
    <link id="favicon" rel="icon" href="data:," />
    <link rel="stylesheet" href="/src/styles/index.css" />
    <script type="module" src="/src/main.ts"></script>
  </head>
  <body data-view="loading">
    <main class="layout">
      <section class="panel">
        <p class="brand"><span id="brand-balloon"></span>Downwind</p>
        <noscript>Turn on JavaScript to see the balloon.</noscript>

        <div class="skeleton" data-views="loading" aria-hidden="true">
          <span></span><span></span><span></span><span></span><span></span><span></span>
        </div>

        <header class="summary">
          <div class="title-row">
            <h1 id="title" aria-live="polite">Downwind</h1>
            <span id="badge" class="badge" hidden></span>
          </div>
          <p id="description" class="description" hidden></p>
          <p class="details" data-views="position">
            <span id="coordinates" class="coordinates"></span>
            <button id="copy" class="copy-button" type="button"></button>
            <span id="battery" class="battery" hidden></span>
          </p>
        </header>

        <p id="notice" class="notice" hidden></p>
        <dl id="tiles" class="tiles" data-views="position"></dl>

        <div class="actions" data-views="position waiting unreachable">
          <a
            id="navigate"
            class="button primary"
            data-views="position"
            target="_blank"
            rel="noreferrer"
          ></a>
          <button id="retry" class="button primary" data-views="unreachable" type="button"></button>
          <a id="open-in-app" class="button"></a>
        </div>

        <p id="footnote" class="footnote" hidden></p>
      </section>

      <div id="stage" class="stage">
        <div class="scene">
          <svg class="hills" viewBox="0 0 800 200" preserveAspectRatio="none" aria-hidden="true">
            <path d="M0 70C110 10 230 20 380 70S660 90 800 10V200H0Z" />
            <path d="M0 110C150 150 280 130 430 95S690 70 800 115V200H0Z" />
          </svg>
          <span id="scene-balloon" class="scene-balloon"></span>
          <div class="map-error">
            <p id="map-error-text"></p>
            <button id="reload" class="button" type="button"></button>
          </div>
        </div>
        <div id="map" class="map"></div>
        <div class="status">
          <p id="capsule" class="capsule" role="timer" hidden></p>
          <div role="status"><p id="banner" class="banner" hidden></p></div>
        </div>
      </div>
    </main>
  </body>
</html>
