<resources>
  <color name="splashscreen_background">#15131B</color>
  <color name="iconBackground">#15131B</color>
  <color name="colorPrimary">#C98F2B</color>
  <color name="activityBackground">#15131B</color>
</resources>