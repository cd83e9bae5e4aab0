<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/mark_tile" />
    <item android:drawable="@drawable/mark_discs" />
</layer-list>
