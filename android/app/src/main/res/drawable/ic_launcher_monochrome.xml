<!-- The logo is 56 dp wide, inside the 66 dp safe zone of the 108 dp layer. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="24%" />
