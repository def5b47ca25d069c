<inset xmlns:android="http://schemas.android.com/apk/res/android" android:inset="16dp">
    <shape>
        <solid android:color="@color/page" />
        <stroke android:width="2dp" android:color="@color/frame" />
        <corners android:radius="12dp" />
    </shape>
</inset>
