<resources>
  <color name="splashscreen_background">#123F31</color>
  <color name="iconBackground">#123F31</color>
  <color name="colorPrimary">#023c69</color>
</resources>