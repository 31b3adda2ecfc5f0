<resources>
  <color name="splashscreen_background">#123F31</color>
  <color name="iconBackground">#123F31</color>
  <color name="colorPrimary">#023c69</color>
  <color name="notification_icon_color">#14503C</color>
</resources>