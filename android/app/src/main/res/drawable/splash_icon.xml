<!-- The system draws this at 288 dp, which leaves the logo at the 128 dp of launch_screen. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="27.8%" />
