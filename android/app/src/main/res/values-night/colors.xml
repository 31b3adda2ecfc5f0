<resources>
  <color name="splashscreen_background">#0F1211</color>
</resources>