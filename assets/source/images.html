<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Fallow images</title>
  <!-- render.mjs saves each section as assets/<id>.png. The colors are constants/palette.ts. -->
  <style>
    @font-face {
      font-family: Oxanium;
      src: url('../../node_modules/@expo-google-fonts/oxanium/400Regular/Oxanium_400Regular.ttf');
    }
    body {
      margin: 0;
    }
    section {
      width: 1024px;
      height: 1024px;
    }
    .mark::before {
      content: '';
      display: block;
      height: 100%;
      background: currentColor;
      mask: url('mark.svg') center / var(--mark-size, 72%) no-repeat;
    }
    .light {
      color: #150b52;
      --gradient: linear-gradient(135deg, #e6e3fc, #d0c9f8);
    }
    .dark {
      color: #d2cbff;
      --gradient: linear-gradient(135deg, #07061a, #120d33);
    }
    .opaque {
      background: var(--gradient);
    }
    #icon-tinted {
      color: white;
      background: black;
    }
    /* A launcher may crop everything outside the central 61 % circle. */
    #adaptive-foreground {
      --mark-size: 50%;
    }
    .splash {
      --mark-size: 100%;
    }
    #notification-icon {
      width: 96px;
      height: 96px;
      color: white;
      --mark-size: 100%;
    }
    #notification-icon::before {
      mask-image: url('mark-small.svg');
    }
    #widget-preview {
      display: grid;
      align-content: space-between;
      box-sizing: border-box;
      width: 900px;
      height: 420px;
      padding: 48px;
      border-radius: 48px;
      font: 57px / 78px Oxanium;
    }
    #widget-preview small {
      color: #3d3378;
      font: 42px / 60px Oxanium;
    }
  </style>
  <section id="icon-light" class="mark light opaque"></section>
  <section id="icon-dark" class="mark dark opaque"></section>
  <section id="icon-tinted" class="mark"></section>
  <section id="adaptive-foreground" class="mark light"></section>
  <section id="splash-light" class="mark light splash"></section>
  <section id="splash-dark" class="mark dark splash"></section>
  <section id="notification-icon" class="mark"></section>
  <section id="widget-preview" class="light opaque">
    A field left to rest is still at work, a little way under the surface.
    <small>Fallow | Day 12 of 30</small>
  </section>
</html>
