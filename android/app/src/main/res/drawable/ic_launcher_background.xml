<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#007486"
        android:startColor="#0A90A4" />
</shape>
